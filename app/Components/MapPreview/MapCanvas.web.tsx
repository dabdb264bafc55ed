import { addProtocol, getVersion, Map as MapView, setWorkerUrl } from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { useEffect, useRef } from 'react';

import worldTiles from '@Assets/Map/world.pmtiles';
import { useTheme } from '@Hooks/useTheme';
import type { Point } from '@Utils/geo';

import { mapStyle } from './mapStyle';

// Metro cannot bundle the worker, so the web build copies it from maplibre-gl.
setWorkerUrl(`/assets/maplibre-gl-worker-${getVersion()}.mjs`);

const tilesUri = String(worldTiles);

export function MapCanvas({ latitude, longitude, zoom }: Point & { zoom: number }) {
  const { colors } = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<MapView>(null);

  useEffect(() => {
    if (!container.current) return;
    // A Protocol remembers a failed read, so each map gets its own.
    addProtocol('pmtiles', new Protocol().tile);
    const view = new MapView({
      container: container.current,
      interactive: false,
      attributionControl: false,
    });
    map.current = view;
    return () => view.remove();
  }, []);

  useEffect(() => {
    map.current?.jumpTo({ center: [longitude, latitude], zoom });
  }, [latitude, longitude, zoom]);

  useEffect(() => {
    map.current?.setStyle(mapStyle(tilesUri, colors));
  }, [colors]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
