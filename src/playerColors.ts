export const PLAYER_COLORS = [
  {name: 'Crimson', hex: '#9B1C31'},
  {name: 'Cobalt', hex: '#1B4B9B'},
  {name: 'Forest', hex: '#1C6638'},
  {name: 'Ochre', hex: '#8A5A00'},
  {name: 'Violet', hex: '#5B2E9C'},
  {name: 'Teal', hex: '#0B646F'},
  {name: 'Magenta', hex: '#962470'},
  {name: 'Rust', hex: '#A2401A'},
  {name: 'Olive', hex: '#556312'},
  {name: 'Midnight', hex: '#25276B'},
  {name: 'Slate', hex: '#3D5266'},
  {name: 'Umber', hex: '#5A3A2A'},
] as const;
