import type { FeatureCollection } from 'geojson';
import { geoJSON, type Layer, layerGroup, type PathOptions } from 'leaflet';

import type { Theme } from '@/shared/theme';

type Features = FeatureCollection<GeoJSON.Geometry, { name?: string; kind?: string }>;

// `require` keeps the type checker from reading a megabyte of coordinates.
const countries: Features = require('../../data/basemap/countries.json');
const lakes: Features = require('../../data/basemap/lakes.json');
const rivers: Features = require('../../data/basemap/rivers.json');
const roads: Features = require('../../data/basemap/roads.json');
const states: Features = require('../../data/basemap/states.json');
const urbanAreas: Features = require('../../data/basemap/urban_areas.json');

function createLayer(features: Features['features'], style: PathOptions): Layer {
  return geoJSON(features, { interactive: false, style: { fillOpacity: 1, ...style } });
}

export function createBasemap({ colors }: Theme): Layer {
  const majorRoads = roads.features.filter((road) => road.properties.kind === 'major');
  return layerGroup([
    createLayer(countries.features, {
      fillColor: colors.mapUrban,
      color: colors.mapBoundary,
      weight: 1,
    }),
    createLayer(states.features, {
      fillColor: colors.mapLand,
      color: colors.mapBoundary,
      weight: 0.8,
    }),
    createLayer(urbanAreas.features, { fillColor: colors.mapUrban, stroke: false }),
    createLayer(lakes.features, { fillColor: colors.mapWater, stroke: false }),
    createLayer(rivers.features, { color: colors.mapWater, weight: 2 }),
    createLayer(majorRoads, { color: colors.mapRoadCasing, weight: 2.8, opacity: 0.7 }),
    createLayer(roads.features, { color: colors.mapRoad, weight: 1.6 }),
  ]);
}
