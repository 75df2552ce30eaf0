import {Image, StyleSheet, View} from 'react-native';
import {Icon} from '../Icon';
import {colors, radius} from '../theme';
import {type FileSource, useDocumentUri} from './useDocumentUri';

type Props = {
  source: FileSource;
  /** Give a document's type, so that a PDF is not downloaded for its thumbnail. */
  mime?: string;
  size?: number;
};

/** A square thumbnail. The text beside it is what screen readers get. */
export function LocalImage({source, size = 56, ...props}: Props) {
  const isPdf = (typeof source === 'object' ? source.mime : props.mime) === 'application/pdf';
  const uri = useDocumentUri(isPdf ? undefined : source);
  return (
    <View aria-hidden style={[styles.frame, {width: size, height: size}]}>
      <Icon name={isPdf ? 'file-pdf-box' : 'image-outline'} size={size / 2} />
      {!!uri && <Image source={{uri}} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
});
