const HORIZONTAL_RULE = /^[-=*"]{3,}$/;
const MARKDOWN_SYNTAX = /^#+\s+|^>\s*|\*\*/g;
const LIST_ITEM = /^(?:[*-]|\d+\.|\([a-z]\))\s/;
const COPYRIGHT_NOTICE = /^Copyright\b/;
const LICENSE_GRANT = /^(?:Permission|Redistribution)\b/;

function unwrapParagraph(paragraph: string): string {
  return paragraph.replace(/\n(.*)/g, (_match, line: string) => {
    const startsLine = [LIST_ITEM, COPYRIGHT_NOTICE, LICENSE_GRANT].some(start => start.test(line));
    return `${startsLine ? '\n' : ' '}${line}`;
  });
}

/** Removes hard line wraps, indentation and Markdown syntax, so that `text` reflows on a phone. */
export function unwrapText(text: string): string {
  return text
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim().replace(HORIZONTAL_RULE, ''))
    .map(line => line.replace(MARKDOWN_SYNTAX, ''))
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map(unwrapParagraph)
    .join('\n\n');
}
