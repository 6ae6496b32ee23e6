@font-face { font-family: ChivoMono-Bold; src: url(../src/assets/fonts/ChivoMono-Bold.ttf); }
@font-face { font-family: Inter-Regular; src: url(../src/assets/fonts/Inter-Regular.ttf); }
@font-face { font-family: Inter-Medium; src: url(../src/assets/fonts/Inter-Medium.ttf); }
@font-face { font-family: Inter-SemiBold; src: url(../src/assets/fonts/Inter-SemiBold.ttf); }

html, body, #root { height: 100%; margin: 0; overflow: clip; background: #000; }
#root { display: flex; user-select: none; }

/* As on a phone: no scroll bars, no tap flash, and fields draw their own focus. */
#root * { scrollbar-width: none; -webkit-tap-highlight-color: transparent; }
#root input, #root textarea { outline: none; }

dialog textarea { display: block; width: min(70vw, 480px); height: 160px; margin-bottom: 8px; }
