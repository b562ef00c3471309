import kebabCase from 'lodash-es/kebabCase';
import mapKeys from 'lodash-es/mapKeys';
import {createContext, useContext} from 'react';
import {create, type TailwindFn} from 'twrnc';

import {PALETTES, type ColorScheme, type Palette} from '../constants/theme.config';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** Palette names are kebab-case in classes: `bg-primary-tint`, `border-border`. */
  tw: TailwindFn;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = PALETTES[scheme];
  const tw = create({theme: {extend: {colors: mapKeys(colors, (_, name) => kebabCase(name))}}});
  return {scheme, colors, tw};
}

// One twrnc instance per scheme, so that a scheme change re-renders memoised components.
const THEMES = {light: createTheme('light'), dark: createTheme('dark')};

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
  return THEMES[useContext(ColorSchemeContext)];
}
