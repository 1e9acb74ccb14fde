/** The fields of a Hall, from `hall h`. Valid as a select list and inside `to_json`. */
export const HALL_COLUMNS = `
  h.id, h.name, h.region, h.address, h.lat, h.lng, h.time_zone AS "timeZone",
  h.weekly_hours AS "weeklyHours", h.closed_dates AS "closedDates",
  h.special_hours AS "specialHours", h.last_admission_minutes AS "lastAdmissionMinutes",
  h.description, h.phone, h.website_url AS "websiteUrl", to_iso_string(h.updated_at) AS "updatedAt"`;
