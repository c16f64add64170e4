/** Returns the page that `npm run generate:map-page` builds from `page/`. */
export function getMapPageHtml(): string {
  // An import statement would evaluate the page at launch.
  return (require('./generated/page.json') as { html: string }).html;
}
