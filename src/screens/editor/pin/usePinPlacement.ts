import type { Coordinates } from '@hallway/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { toApiError } from '../../../api/apiError';
import { useLazyGeocodeQuery } from '../../../api/editorApi';
import type { GeocodeResult } from '../../../api/types';
import { isSamePoint } from './coordinates';

export const STREET_ZOOM = 16;

const ZOOM_BY_PRECISION: Record<GeocodeResult['precision'], number> = {
  address: STREET_ZOOM,
  street: STREET_ZOOM,
  district: 14,
  city: 11,
};

interface PinPlacementOptions {
  /** A getter, because the editor can move the pin while a geocoding request is in flight. */
  getCoordinates: () => Coordinates | null;
  setCoordinates: (coordinates: Coordinates | null) => void;
}

export type PinPlacement = ReturnType<typeof usePinPlacement>;

/** Geocodes addresses, and moves the pin by itself only while no editor has placed it. */
export function usePinPlacement({ getCoordinates, setCoordinates }: PinPlacementOptions) {
  const [geocodeAddress, { currentData, error, isFetching }] = useLazyGeocodeQuery();
  const [appliedResult, setAppliedResult] = useState<GeocodeResult | null>(null);
  const [areResultsVisible, setAreResultsVisible] = useState(false);
  const [camera, setCamera] = useState(() => {
    const center = getCoordinates();
    return center && { center, zoom: STREET_ZOOM };
  });

  function movePinAndCamera({ lat, lng }: Coordinates, zoom = STREET_ZOOM) {
    setCoordinates({ lat, lng });
    setCamera({ center: { lat, lng }, zoom });
  }

  function applyResult(result: GeocodeResult) {
    setAppliedResult(result);
    movePinAndCamera(result, ZOOM_BY_PRECISION[result.precision]);
  }

  async function locateAddress(address: string) {
    Keyboard.dismiss();
    setAreResultsVisible(true);
    const { data, isSuccess } = await geocodeAddress(address);
    const coordinates = getCoordinates();
    const isPlacedByEditor = coordinates !== null && !isSamePoint(coordinates, appliedResult);
    if (isSuccess && data[0] && !isPlacedByEditor) applyResult(data[0]);
  }

  const hasOutcome = areResultsVisible && !isFetching;
  return {
    /** Null until there is a pin to show. */
    camera,
    isLocating: isFetching,
    results: hasOutcome && !error ? currentData : undefined,
    errorMessage: hasOutcome && error ? toApiError(error).message : undefined,
    appliedResult,
    locateAddress,
    applyResult,
    movePinAndCamera,
    dismissResults: () => setAreResultsVisible(false),
  };
}
