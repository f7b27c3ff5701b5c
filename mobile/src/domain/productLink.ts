import trackingParameters from './trackingParameters.generated.json';

const LINK_PATTERN = /(?:https?:\/\/|\bwww\.)[^\s<>"“”„«»]+/i;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?…'’\]}]+$/;
/** Some stores write the referrer into the path. The server ignores it in the same way. */
const PATH_REFERRER_PATTERN = /\/ref=.*/;

/** Returns the first link in `text` without its fragment and tracking parameters, or null. */
export function extractProductLink(text: string): string | null {
  const match = LINK_PATTERN.exec(text)?.[0];
  if (!match) return null;

  const link = trimSentencePunctuation(match).replace(/^www\./i, 'https://www.');
  const [path = '', ...queryParts] = link.replace(/#.*/, '').split('?');
  const address = path.replace(PATH_REFERRER_PATTERN, '');
  const query = queryParts
    .join('?')
    .split('&')
    .filter((parameter) => parameter !== '' && !isTrackingParameter(parameter))
    .join('&');
  return query ? `${address}?${query}` : address;
}

function trimSentencePunctuation(link: string): string {
  const trimmed = link.replace(TRAILING_PUNCTUATION_PATTERN, '');
  const hasUnmatchedParenthesis = trimmed.split(')').length > trimmed.split('(').length;
  return trimmed.endsWith(')') && hasUnmatchedParenthesis
    ? trimSentencePunctuation(trimmed.slice(0, -1))
    : trimmed;
}

function isTrackingParameter(parameter: string): boolean {
  const name = parameter.replace(/=.*/, '').toLowerCase();
  return (
    trackingParameters.names.includes(name) ||
    trackingParameters.prefixes.some((prefix) => name.startsWith(prefix))
  );
}
