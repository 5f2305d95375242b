const ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;'};

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

const renderValue = value => {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, character => ENTITIES[character]);
};

/** A template tag that escapes every interpolated value, except the result of another `html`. */
export const html = (strings, ...values) =>
  new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''));

/** Marks CSS or SVG that the app generated, and that holds no user text, as safe to embed. */
export const trustMarkup = text => new Markup(text);
