const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }
}

const insert = (value) => {
  if (Array.isArray(value)) return value.map(insert).join('');
  if (value instanceof Markup) return value.text;
  return value === false
    ? ''
    : String(value ?? '').replace(/[&<>"']/g, (letter) => ENTITIES[letter]);
};

/** A template in which everything inserted is text, unless it was itself made by this tag. */
export const markup = (parts, ...values) =>
  new Markup(parts.map((part, index) => part + insert(values[index])).join(''));
