import {DefaultTheme, type Theme} from '@react-navigation/native';
import {MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {colors} from './theme';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    error: colors.danger,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.divider,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondaryText,
    outline: colors.outline,
    backdrop: colors.backdrop,
    elevation: {...MD3LightTheme.colors.elevation, level2: colors.card},
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
};
