from html import escape

from fastapi.responses import HTMLResponse

STYLE = """
body { margin: 0; background: #f5f5f7; color: #19191c; font: 16px/1.45 system-ui, sans-serif }
header { padding: 14px 20px; background: #fff; border-bottom: 1px solid #ddd; font-weight: 700 }
main { max-width: 420px; margin: 0 auto; padding: 20px }
h1 { font-size: 22px; line-height: 1.25; overflow-wrap: anywhere }
h2 { font-size: 17px }
p { color: #55555c }
strong { color: #19191c; font-size: 26px }
img { display: block; width: 60%; margin: 0 auto }
button { width: 100%; min-height: 50px; margin-top: 12px; border: 1px solid #1558d6;
  border-radius: 25px; background: #1558d6; color: #fff; font: inherit; font-weight: 600 }
button.secondary { background: none; color: #1558d6 }
"""


def render_page(title: str, content_html: str) -> HTMLResponse:
    return HTMLResponse(
        '<!doctype html><html lang="en"><meta charset="utf-8">'
        '<meta name="viewport" content="width=device-width, initial-scale=1">'
        f"<title>{escape(title)}</title><style>{STYLE}</style>"
        f"<header>Fake eBay</header><main><h1>{escape(title)}</h1>{content_html}</main></html>"
    )
