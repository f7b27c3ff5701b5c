import type { CountryCode } from '../../domain/countries';

/** `in` and `to` include the preposition, because many languages inflect it with the name. */
export type CountryNames = Record<CountryCode, { name: string; in: string; to: string }>;
