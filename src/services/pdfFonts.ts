import { Cinzel_700Bold } from '@expo-google-fonts/cinzel/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Asset } from 'expo-asset';

const PDF_FONTS = [
  { family: 'Inter', weight: 400, assetModule: Inter_400Regular },
  { family: 'Inter', weight: 600, assetModule: Inter_600SemiBold },
  { family: 'Cinzel', weight: 700, assetModule: Cinzel_700Bold },
];

/** Declares the app's fonts in the head of `html`. A print web view does not inherit them. */
export async function embedFonts(
  html: string,
  loadFontUrl: (asset: Asset) => Promise<string>,
): Promise<string> {
  const fontFaces = await Promise.all(
    PDF_FONTS.map(async ({ family, weight, assetModule }) => {
      const url = await loadFontUrl(Asset.fromModule(assetModule));
      return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url("${url}"); }`;
    }),
  );
  return html.replace('</head>', `<style>${fontFaces.join('\n')}</style></head>`);
}
