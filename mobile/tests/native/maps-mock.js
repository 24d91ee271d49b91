const { View } = require('react-native');

class MapView extends View {}
MapView.prototype.animateToRegion = jest.fn();

module.exports = { __esModule: true, default: MapView, Marker: View };
