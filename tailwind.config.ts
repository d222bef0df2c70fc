import path from 'node:path';
import type { Config } from 'tailwindcss';

import { getCssName, palettes } from './src/theme/colors';
import { layout, radii } from './src/theme/layout';

const colors = Object.keys(palettes.light)
  .map(getCssName)
  .map((name) => [name, `var(--${name})`]);

export default {
  content: [path.join(__dirname, 'src/**/*.tsx'), path.join(__dirname, 'dev/**/*.tsx')],
  // The preset's declaration file is not a module, so it cannot be imported.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(colors) },
    extend: {
      spacing: { gutter: `${layout.gutter}px` },
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
} satisfies Config;
