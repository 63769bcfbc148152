import type { ReactNode } from "react";
import type { LonLat, Position } from "@/engine/core/geometry";
import type { Tone } from "@/theme/palettes";
import type { MapWindow } from "./camera";

export interface MapLine {
  id: string;
  /** Joined along great circles. */
  points: readonly Position[];
  tone: Tone;
  dashed?: boolean;
  /** Ends in an arrowhead. */
  arrow?: boolean;
}

export interface MapArea {
  id: string;
  /** A ring. Holes may follow it, each closed and followed by the ring's first point. */
  polygon: readonly LonLat[];
  tone: Tone;
  dashed?: boolean;
  /** Drawn bolder, and first in line for a tap. */
  urgent?: boolean;
  /** Where areas overlap, a tap goes to the smallest. Offer the same choice as a list too. */
  onPress?(): void;
}

export interface MapMarker extends Position {
  id: string;
  tone: Tone;
  label?: string;
}

export interface MapContent {
  /** The map opens on these points, and returns to them when they change. */
  fit: readonly Position[];
  lines?: readonly MapLine[];
  areas?: readonly MapArea[];
  markers?: readonly MapMarker[];
  /** Pans and zooms by touch, mouse and keys. */
  interactive?: boolean;
  /** Drawn beneath the outlines, in the window's own coordinates. */
  underlay?(window: MapWindow): ReactNode;
  /** Called when the map opens, and whenever it comes to rest. */
  onViewChange?(view: MapWindow): void;
}
