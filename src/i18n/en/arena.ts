export const arena = {
  size: 'Arena size',
  shortName: {large: 'Large', small: 'Small'},
  name: {large: 'Large arena', small: 'Small arena'},
  dimensions: '%{widthM} m × %{lengthM} m',
  marker: 'Marker %{letter}',
  fit: 'Fit the arena',
  color: {
    title: 'Colour',
    red: 'Red',
    blue: 'Blue',
    green: 'Green',
    purple: 'Purple',
    orange: 'Orange',
    black: 'Black',
  },
  dash: {title: 'Line', solid: 'Solid', dashed: 'Dashed', dotted: 'Dotted'},
};
