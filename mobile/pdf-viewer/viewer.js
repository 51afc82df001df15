// Runs in a WebView. The host calls `showPdf`, and is posted a message only on failure.

/** Canvas pixels for each screen pixel, so that a page stays sharp under a pinch zoom. */
const OVERSAMPLING = 1.5;
const MAX_CANVAS_WIDTH = 1800;

function reportFailure(error) {
  ReactNativeWebView.postMessage(String(error));
}

function createElement(tagName, className) {
  return Object.assign(document.createElement(tagName), { className });
}

function createLink(pdf, { rect: [left, bottom, right, top], dest }, scale) {
  const link = createElement('div', 'link');
  const box = { left, bottom, width: right - left, height: top - bottom };
  for (const [property, points] of Object.entries(box)) {
    link.style[property] = `${points * scale}px`;
  }
  link.addEventListener('click', async () => {
    const [pageReference] = await pdf.getDestination(dest);
    document.querySelectorAll('.sheet')[await pdf.getPageIndex(pageReference)].scrollIntoView();
  });
  return link;
}

async function renderPage(pdf, pageNumber, container, scale) {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale });
  const pixelRatio = Math.min(
    window.devicePixelRatio * OVERSAMPLING,
    MAX_CANVAS_WIDTH / viewport.width,
  );
  const canvasViewport = page.getViewport({ scale: scale * pixelRatio });
  const canvas = document.createElement('canvas');
  canvas.width = canvasViewport.width;
  canvas.height = canvasViewport.height;
  await page.render({ canvas, viewport: canvasViewport }).promise;

  const textLayer = createElement('div', 'textLayer');
  textLayer.style.setProperty('--total-scale-factor', scale);
  const links = (await page.getAnnotations()).map(annotation => createLink(pdf, annotation, scale));
  container.append(canvas, textLayer, ...links);
  const textContentSource = page.streamTextContent();
  await new pdfjsLib.TextLayer({ container: textLayer, textContentSource, viewport }).render();
}

/** A sheet holds a canvas only while it is near the screen, which bounds memory for any length. */
function addSheet(pdf, pageNumber, { width, height }) {
  const sheet = createElement('div', 'sheet');
  sheet.style.aspectRatio = `${width} / ${height}`;
  document.body.append(sheet);
  const updateSheet = entries => {
    const container = document.createElement('div');
    sheet.replaceChildren(container);
    if (entries.at(-1).isIntersecting) {
      renderPage(pdf, pageNumber, container, sheet.clientWidth / width).catch(reportFailure);
    }
  };
  new IntersectionObserver(updateSheet, { root: document, rootMargin: '100% 0px' }).observe(sheet);
}

async function openPdf(base64) {
  const data = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
  const pdf = await pdfjsLib.getDocument({ data, isEvalSupported: false }).promise;
  const pageSize = (await pdf.getPage(1)).getViewport({ scale: 1 });
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    addSheet(pdf, pageNumber, pageSize);
  }
}

window.showPdf = base64 => {
  openPdf(base64).catch(reportFailure);
};
