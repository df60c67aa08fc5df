const FILES: Record<string, string> = {
  400: require('../../assets/fonts/Pretendard-Regular.subset.woff2'),
  700: require('../../assets/fonts/Pretendard-Bold.subset.woff2'),
};

/** Swaps Pretendard in for the system's font. Resolves when it has arrived, or has failed to. */
export async function loadWebFonts(): Promise<void> {
  // A style rule's own request ignores the page's referrer policy, and would repeat a one-time link.
  for (const href of Object.values(FILES)) {
    const preload = { rel: 'preload', as: 'font', crossOrigin: '', href };
    document.head.append(Object.assign(document.createElement('link'), preload));
  }
  // As style rules, the faces also reach the copy of the page that a shared picture is drawn from.
  const faces = Object.entries(FILES).map(
    ([weight, file]) =>
      `@font-face { font-family: Pretendard; font-weight: ${weight}; font-display: swap; src: url("${file}") }`,
  );
  document.head.appendChild(document.createElement('style')).textContent = faces.join('\n');
  const weights = Object.keys(FILES);
  await Promise.allSettled(
    weights.map((weight) => document.fonts.load(`${weight} 1em Pretendard`)),
  );
}
