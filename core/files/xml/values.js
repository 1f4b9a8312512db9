const TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)([.,]\d+)? ?(?:Z|([+-])(\d\d):?(\d\d)?)?$/i;

/** Some exporters write numbers in their user's locale, with a decimal comma. */
export const numberOf = text => (text ? Number(text.replace(',', '.')) : undefined);

/** `{atMs, utcOffsetS}` for a written time. Both formats mean UTC where they name no zone. */
export function timeOf(text = '') {
  const parts = TIME.exec(text.trim());
  if (!parts) return {};
  const [, date, clock, fraction, sign, hours, minutes = 0] = parts;
  const utcOffsetS = sign && Number(`${sign}1`) * (hours * 3600 + minutes * 60);
  const laterS = (numberOf(fraction) ?? 0) - (utcOffsetS ?? 0);
  return { atMs: Date.parse(`${date}T${clock}Z`) + laterS * 1000, utcOffsetS };
}

/** A reader of one track point's elements, given the point's field for each element's name. */
export function pointReader(fieldsByElement) {
  const fields = new Map(Object.entries(fieldsByElement));
  return (point, element, text) => {
    if (element === 'time') Object.assign(point, timeOf(text));
    else if (fields.has(element)) point[fields.get(element)] = numberOf(text);
  };
}
