const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

/** Markup that is safe to embed. Plain strings are always escaped, so user text stays text. */
export interface Markup {
  source: string;
}

type Content = Markup | string | null;
type Attributes = Record<string, string | number | undefined>;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** Builds an HTML or SVG element. Undefined attributes and null children are omitted. */
export function createElement(tag: string, attributes: Attributes, ...children: Content[]): Markup {
  const attributeSource = Object.entries(attributes)
    .map(([name, value]) => (value === undefined ? "" : ` ${name}="${escapeHtml(String(value))}"`))
    .join("");
  const childSource = children
    .map((child) => (typeof child === "string" ? escapeHtml(child) : (child?.source ?? "")))
    .join("");
  return { source: `<${tag}${attributeSource}>${childSource}</${tag}>` };
}

export function createDiv(className: string, ...children: Content[]): Markup {
  return createElement("div", { class: className }, ...children);
}
