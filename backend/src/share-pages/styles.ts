import { hash } from 'node:crypto';

import { getFallbackFont } from '@duru/core/api/share-pages';

const SYSTEM_FONTS =
  'Pretendard,-apple-system,"Apple SD Gothic Neo","Malgun Gothic","Noto Sans CJK KR"';

// Every phone has a Korean font. A computer downloads this one only if it has none.
const FALLBACK_FONT_STYLES = `
@font-face{font-family:Hangul;src:url(${getFallbackFont.path});unicode-range:U+3131-318E,U+AC00-D7A3}
@media(hover:hover){body{font-family:${SYSTEM_FONTS},Hangul,sans-serif}}`;

// The palette is the app's. Print swaps the dark map for a light one.
export const STYLES = `
:root{--shell:#05080D;--on-shell:#FFF;--muted:#B4B8BF;--land:#1F2226;--line:#484D55;--district:#33363C;--park:#21402F;--route:#7DB1FF}
*{box-sizing:border-box;margin:0;padding:0}
html{background:var(--shell)}
body{display:flex;flex-direction:column;max-width:600px;min-height:100vh;margin:auto;color:#111827;font:16px/1.45 ${SYSTEM_FONTS},sans-serif;word-break:keep-all;overflow-wrap:anywhere}
a{display:inline-flex;align-items:center;justify-content:center;min-width:44px;min-height:44px;color:inherit}
ol{list-style:none}
header{color:var(--on-shell)}
.bar,.heading,nav,li{display:flex;justify-content:space-between;gap:12px}
.bar{align-items:center;padding:6px 20px}
.bar a{color:var(--muted);font-size:14px}
.title{padding:12px 20px 24px}
.title p{color:var(--muted)}
h1{margin:2px 0 6px;font-size:28px;line-height:1.2;font-weight:800}
main{flex:1;padding:4px 20px 24px;border-radius:24px 24px 0 0;background:#FFF}
section{padding:20px 0}
section+section{border-top:1px solid #E5E7EB}
section>*+*{margin-top:10px}
.heading{flex-wrap:wrap;align-items:baseline;row-gap:0}
h2{font-size:19px}
h3{padding-top:8px;font-size:15px}
small,.hint,footer{display:block;color:#626977;font-size:14px;font-weight:400}
li{align-items:baseline;padding:8px 0;break-inside:avoid}
li>div{flex:1;font-weight:600}
.leading{flex:none;width:4.8em;color:#4B5563;font-size:14px;font-variant-numeric:tabular-nums}
.trailing{flex:none;text-align:right;font-weight:600}
.highlighted{margin:4px -10px;padding:10px;border-radius:12px;background:#EFF6FF}
mark{padding:2px 8px;border-radius:8px;background:#ECFDF5;color:#047857;font-size:12px;white-space:nowrap}
.total{font-size:32px;line-height:1.2;font-weight:800}
.button{display:flex;min-height:55px;padding:0 24px;border-radius:12px;background:#000;color:#FFF;font-weight:700;text-decoration:none}
code{display:block;padding:16px 8px;border-radius:12px;background:#F3F4F6;text-align:center;font-size:15px;-webkit-user-select:all;user-select:all}
nav{align-items:center}
footer{padding:0 20px 32px;background:#FFF;font-size:12px}
svg{display:block;width:100%;stroke-linecap:round;stroke-linejoin:round}
header svg{mask:linear-gradient(transparent,#000 10%,#000 90%,transparent)}
section svg{border-radius:16px}
text{fill:var(--on-shell);stroke:var(--land);stroke-width:3;paint-order:stroke;font-size:12px;font-weight:700;dominant-baseline:central}
circle{fill:var(--on-shell);stroke:var(--shell);stroke-width:2}
.minor>*{fill:var(--muted);font-weight:400}
.badge{fill:var(--shell);stroke:none;text-anchor:middle}
path{color:var(--line)}
.water{color:var(--shell)}.land{color:var(--land)}.district{color:var(--district)}.park{color:var(--park)}.route{color:var(--route)}.scale{color:var(--muted)}
${FALLBACK_FONT_STYLES}
@page{margin:14mm}
@media print{
:root{--shell:#FFF;--on-shell:#111827;--muted:#4B5563;--land:#F3F4F6;--line:#B4B8BF;--district:#D1D5DB;--park:#A7D9BC;--route:#2563EB}
body{display:block;max-width:none;font-size:11pt}
svg{max-width:110mm}
header svg{margin:auto;mask:none}
section{padding:10px 0;break-inside:avoid}
li{padding:3px 0}
.bar a,nav a{display:none}
}`;

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', STYLES, 'base64')}'`,
  "font-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');
