import { NAV_LOG_COLUMNS, navLogRows } from "@/utils/trips/navLogTable";
import { joinReadings } from "@/utils/unitText";
import { sectionTitle, type Briefing } from "./briefing";

export function briefingText({ title, heading, sections, legs }: Briefing): string {
  const log = navLogRows(legs).map((row) =>
    joinReadings(
      row.title,
      ...row.cells.map((cell, index) => cell && `${NAV_LOG_COLUMNS[index]!.code} ${cell}`),
      row.detail,
    ),
  );
  return [
    [title, ...heading],
    ...sections.map((each) => [sectionTitle(each).toUpperCase(), ...each.lines, ...each.gaps]),
    ...(legs.length > 0 ? [["NAV LOG", ...log]] : []),
  ]
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}

/** Text inside an element. Names and reports come from people and feeds, and stay text. */
function element(tag: string, text: string): string {
  return `<${tag}>${text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)}</${tag}>`;
}

const elements = (tag: string, texts: string[]): string => texts.map((text) => element(tag, text)).join("");

const PRINT_STYLE = `body{font:11pt sans-serif;margin:1.5em}h1{font-size:16pt}h2{font-size:12pt;margin:1.2em 0 .3em;break-after:avoid}
p,em{display:block;margin:.3em 0;white-space:pre-wrap}table{border-collapse:collapse;width:100%}th,td{border:1px solid;padding:.3em;text-align:left}`;

export function briefingHtml({ title, heading, sections, legs }: Briefing): string {
  const head = elements("th", ["Leg", ...NAV_LOG_COLUMNS.map(({ code }) => code), "Notes"]);
  const rows = navLogRows(legs).map(
    (row) => `<tr>${elements("td", [row.title, ...row.cells, row.detail])}</tr>`,
  );
  return [
    `<!doctype html><meta charset="utf-8">${element("title", title)}<style>${PRINT_STYLE}</style>`,
    element("h1", title),
    elements("p", heading),
    ...sections.map(
      (each) => element("h2", sectionTitle(each)) + elements("p", each.lines) + elements("em", each.gaps),
    ),
    legs.length > 0 ? `<h2>Nav Log</h2><table><tr>${head}</tr>${rows.join("")}</table>` : "",
  ].join("");
}
