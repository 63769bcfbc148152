import type { ReactNode } from "react";
import type { Camera, MapWindow } from "./camera";

/**
 * The part of the map that takes gestures. It slides and scales the picture as it stands while the
 * gesture lasts, and asks for a new one only when it rests.
 */
export interface GestureSurfaceProps {
  /** What the children were drawn for. */
  view: MapWindow;
  interactive: boolean;
  onRest(camera: Camera): void;
  /** In points from the middle. */
  onTap(rightPt: number, downPt: number): void;
  children: ReactNode;
}

export const TAP_TRAVEL_PT = 8;
export const ZOOM_STEP = 2;
