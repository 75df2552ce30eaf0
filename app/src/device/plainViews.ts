/**
 * For the views and texts that screens have by the hundred. A `Box` is a `View`, except that it
 * does not place an absolute child.
 */
export {View as Box, Text as PlainText} from 'react-native';
