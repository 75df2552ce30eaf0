import type {Feature} from '../../../navigation/feature';
import {ProductFormScreen} from './ProductFormScreen';
import {ProductScreen} from './ProductScreen';
import {ProductsScreen, ProductsTile} from './ProductsScreen';

declare module '../../../navigation/params' {
  interface RouteParams {
    Product: {productId: string};
    ProductForm: {productId?: string};
  }
}

export const products: Feature = {
  screens: {Products: ProductsScreen, Product: ProductScreen},
  adminScreens: {ProductForm: ProductFormScreen},
  tiles: [{order: 40, Component: ProductsTile}],
};
