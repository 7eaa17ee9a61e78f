import { fromFrame, type Pose } from '../../floorPlan/geometry';

/**
 * Moves, turns and scales path data written in absolute "x,y" pairs. Many leaves or scraps can then
 * share one path, which keeps a thousand place cards light enough for a phone.
 */
export const posed = (d: string, pose: Pose, scale = 1): string =>
  d.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_, across: string, down: string) => {
    const { x, y } = fromFrame(pose, { x: Number(across) * scale, y: Number(down) * scale });
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  });
