const STYLE = `
  :root { color-scheme: dark; }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; text-align: center;
    background: #16120E; color: #F4EBD9; font: 17px/1.4 system-ui, sans-serif; }
  main { max-width: 340px; padding: 24px; }
  header { color: #F2C14E; font-size: 13px; font-weight: 700; letter-spacing: 1px; }
  h1 { margin: 8px 0; font: 700 30px/1.2 Georgia, serif; }
  p { margin: 0 0 24px; color: #B8A48A; }
  a, button { display: block; box-sizing: border-box; width: 100%; margin-top: 12px; padding: 14px;
    border: 0; border-radius: 999px; background: #F2C14E; color: #1A140E; font: inherit;
    font-weight: 600; text-decoration: none; }`;

/** Both parameters are inserted as HTML, so they must contain no request data. */
export function renderPage(titleHtml: string, bodyHtml: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${titleHtml}</title>
<style>${STYLE}</style>
<main><header>RUNESIDE PRO</header><h1>${titleHtml}</h1>${bodyHtml}</main>
</html>`;
}
