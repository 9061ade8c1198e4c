import {fontUrl, glyphs} from 'virtual:icon-font';

interface Props {
  name: string;
  size?: number;
  color?: string;
}

const FAMILY = 'MaterialDesignIcons';

document.fonts.add(new FontFace(FAMILY, `url(${fontUrl})`, {display: 'block'}));

/** Takes the icon package's place in a browser, with only the icons in use. */
export function MaterialDesignIcons({name, size = 24, color}: Props) {
  return (
    <span
      aria-hidden
      data-glyph={glyphs[name]}
      style={{
        width: size,
        height: size,
        font: `${size}px/1 ${FAMILY}`,
        color,
      }}
    />
  );
}

export default MaterialDesignIcons;
