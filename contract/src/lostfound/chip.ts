export function normaliseChip(typed: string): string {
  return typed.toUpperCase().replace(/[^A-Z\d]/g, '');
}

/** A microchip has 15 digits, and a tattoo 6 or 7 characters. */
export function isChipOrTattoo(normalised: string): boolean {
  return /^(?:\d{15}|[A-Z\d]{6,7})$/.test(normalised);
}
