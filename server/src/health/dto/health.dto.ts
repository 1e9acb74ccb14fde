export class Health {
  status!: string;
}
