import type { sharePdf as phone } from './share-pdf';

export const PDF_BY_PRINT_DIALOG = true;

let lastFrame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog on the page, which offers "Save as PDF". */
export const sharePdf: typeof phone = async (_name, html) => {
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement('iframe'));
  // No script runs in it. The other two let this window print it.
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  // Phone browsers return from `print` before they have read the page, so the frame lingers.
  frame.contentWindow?.addEventListener('afterprint', () =>
    setTimeout(() => frame.remove(), 60_000),
  );
  frame.contentWindow?.print();
};
