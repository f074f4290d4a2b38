import { colors } from '@/theme';
import { type CSSProperties, type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Dimensions } from 'react-native';

const MAX_PHONE_WIDTH = 500;
const DEFAULT_ROOT_FONT_SIZE = 16;

// A phone draws neither focus outlines on text inputs nor permanent scrollbars.
const PHONE_CSS = 'input, textarea { outline: none } * { scrollbar-width: none }';

const frameStyle: CSSProperties = {
  width: 390,
  height: 'min(844px, 94vh)',
  margin: 'auto',
  border: `8px solid ${colors.border}`,
  borderRadius: 36,
};

/** react-native-web always reports a fontScale of 1; this follows the browser's text size. */
function applyBrowserFontScale(): void {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  Dimensions.get('window').fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
}

/** In a wide window, loads the app in a phone-sized iframe, so that modals fit it too. */
export function BrowserFrame({ children }: { children: ReactNode }): ReactElement {
  useLayoutEffect(() => {
    const subscription = Dimensions.addEventListener('change', applyBrowserFontScale);
    return () => subscription.remove();
  }, []);

  return (
    <>
      <style>{`body { background: ${colors.background} } ${PHONE_CSS}`}</style>
      {window.innerWidth > MAX_PHONE_WIDTH ? (
        <iframe title="Wagedial" src={location.href} style={frameStyle} />
      ) : (
        children
      )}
    </>
  );
}
