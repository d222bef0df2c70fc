// The package declares types only for its barrel, which adds 4 MB of bytecode when imported.
declare module 'iconsax-react-nativejs/dist/esm/*' {
  import type { Icon } from 'iconsax-react-nativejs';

  const icon: Icon;
  export default icon;
}
