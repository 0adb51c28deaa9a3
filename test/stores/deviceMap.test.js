import { act, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { createDeviceMap } from '../../services/map';
import { fitRegion } from '../../utils/mapRegion';
import { buildStore } from '../fixtures/store';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: {} }));
// Only the native views are replaced; the clustering library is the real one.
jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MapView extends Component {
    animateToRegion(region) {
      mockAnimateToRegion(region);
    }
    render() {
      return <View {...this.props} testID="map" />;
    }
  }
  const Marker = (props) => <View {...props} testID="marker" />;
  return { __esModule: true, default: MapView, Marker, PROVIDER_GOOGLE: 'google' };
});

const STORES = [0, 1, 2].map((index) =>
  buildStore({ name: `Store ${index}`, lat: -38.68 + index * 0.01 }),
);
const COUNTRY_REGION = { latitude: -41, longitude: 173, latitudeDelta: 14, longitudeDelta: 14 };

function renderMap() {
  Constants.expoConfig.extra = { hasGoogleMapsKey: true };
  const { StoreMap } = createDeviceMap();
  render(<StoreMap stores={STORES} region={COUNTRY_REGION} />);
  return StoreMap;
}

describe('device map', () => {
  it('has no map view without an API key', () => {
    Constants.expoConfig.extra = { hasGoogleMapsKey: false };

    expect(createDeviceMap().StoreMap).toBeNull();
  });

  it('clusters stores when zoomed out', () => {
    renderMap();

    expect(screen.getByTestId('marker')).toHaveTextContent('3');
  });

  it('separates stores when zoomed in', () => {
    renderMap();

    act(() => screen.getByTestId('map').props.onRegionChangeComplete(fitRegion(STORES)));

    expect(screen.getAllByTestId('marker')).toHaveLength(3);
  });

  it('moves to a region that changed while the map was starting', () => {
    const StoreMap = renderMap();
    screen.rerender(<StoreMap stores={STORES} region={fitRegion(STORES)} />);
    mockAnimateToRegion.mockClear();

    act(() => screen.getByTestId('map').props.onMapReady());

    expect(mockAnimateToRegion).toHaveBeenCalledWith(fitRegion(STORES));
  });

  it('links to the platform’s map app', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    await createDeviceMap().openDirections(buildStore({ name: 'Tūī & Co (East)' }));

    expect(openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'maps://?daddr=-38.68333,176.08333',
        android: 'geo:0,0?q=-38.68333,176.08333(T%C5%AB%C4%AB%20%26%20Co%20East)',
      }),
    );
  });
});
