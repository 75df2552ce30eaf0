import {toByteArray} from 'base64-js';
import {fontInBase64, glyphs} from 'virtual:used-icons';

// From bytes, the font is ready for the first frame.
document.fonts.add(new FontFace('MaterialDesignIcons', toByteArray(fontInBase64).slice()));

type Props = {name: string; size?: number; color?: string};

/** Takes the icon library's place in a browser. */
export function MaterialDesignIcons({name, size, color}: Props) {
  return (
    <span aria-hidden className="icon" style={{fontSize: size, color}}>
      {glyphs[name]}
    </span>
  );
}

// Paper asks for the default export.
export default MaterialDesignIcons;
