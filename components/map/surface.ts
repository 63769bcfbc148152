import type { ReactNode } from "react";
import type { Camera, MapWindow } from "./camera";

/**
 * The part of the map that takes gestures. It slides and scales the picture as it stands while the
 * gesture lasts, and asks for a new one only when it rests.
 */
export interface GestureSurfaceProps {
  view: MapWindow;
  /** What the children were drawn for, which trails `view` while a new picture is being made. */
  drawn: Camera;
  interactive: boolean;
  onRest(camera: Camera): void;
  /** In points from the middle. */
  onTap(rightPt: number, downPt: number): void;
  children: ReactNode;
}

export const TAP_TRAVEL_PT = 8;
export const ZOOM_STEP = 2;
