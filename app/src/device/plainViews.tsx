import {Pressable, StyleSheet} from 'react-native';
import type {PlainButtonProps} from './plainViews.types';

/**
 * For the views and texts that screens have by the hundred. A `Box` is a `View`, except that it
 * does not place an absolute child.
 */
export {View as Box, Text as PlainText} from 'react-native';

/** Dimmed while pressed or disabled. */
export const PlainButton = ({style, ...rest}: PlainButtonProps) => (
  <Pressable
    role="button"
    {...rest}
    style={({pressed}) => [style, (pressed || rest.disabled) && styles.dimmed]}
  />
);

const styles = StyleSheet.create({dimmed: {opacity: 0.6}});
