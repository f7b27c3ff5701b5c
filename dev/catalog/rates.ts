/** Invented units per euro. */
export const demoRates = {
  USD: 1.17,
  JPY: 178.4,
  CZK: 24.3,
  DKK: 7.46,
  GBP: 0.86,
  HUF: 388.5,
  PLN: 4.25,
  RON: 5.09,
  SEK: 10.95,
  CHF: 0.93,
  ISK: 144.2,
  NOK: 11.7,
  TRY: 52.6,
  AUD: 1.76,
  CAD: 1.62,
} as const;

/** Returns the rates in the European Central Bank's XML format, dated with the UTC day of `now`. */
export function formatRates(now: Date): string {
  const rateElements = Object.entries(demoRates).map(
    ([currency, rate]) => `<Cube currency="${currency}" rate="${rate}"/>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01" xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Demo rates</gesmes:subject>
  <Cube>
    <Cube time="${now.toISOString().slice(0, 10)}">
      ${rateElements.join('\n      ')}
    </Cube>
  </Cube>
</gesmes:Envelope>
`;
}
