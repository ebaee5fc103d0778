import {getBearingDeg} from '../../../models/geometry';
import {
  findNearestEdge,
  getPathLengthM,
  interpolatePath,
  projectOntoPath,
} from '../../../models/path';
import type {Coordinate} from '../../../models/position';
import {
  findNearestLeg,
  findNextLeg,
  findStartPosition,
  type FindSegments,
  type Leg,
} from './roadGraph';

// Moves the vehicle out of the junction in which a segment starts.
const START_OFFSET_M = 40;
const RECENT_SEGMENT_COUNT = 100;

/** Drives along whichever road network the phone has stored. */
export class SimulatedVehicle {
  position: Coordinate | null = null;
  private leg: Leg | undefined;
  private legOffsetM = 0;
  private recentSegmentIds: string[] = [];

  constructor(private readonly findSegments: FindSegments) {}

  getHeadingDeg(): number {
    if (!this.leg || !this.position) {
      return 0;
    }
    const {path} = this.leg;
    const {edgeIndex} = findNearestEdge(path, this.position);
    return getBearingDeg(path[edgeIndex], path[edgeIndex + 1]);
  }

  isInTunnel(): boolean {
    return this.leg?.segment.isTunnel ?? false;
  }

  /** Has no effect while no road is stored. */
  async moveToStart(): Promise<void> {
    const start = await findStartPosition(this.findSegments);
    if (start) {
      await this.moveTo(start);
      await this.driveDistance(START_OFFSET_M);
    }
  }

  async moveTo(coordinate: Coordinate): Promise<void> {
    this.position = coordinate;
    this.leg = await findNearestLeg(this.findSegments, coordinate);
    if (this.leg) {
      this.legOffsetM = projectOntoPath(this.leg.path, coordinate).offsetM;
    }
  }

  /** Has no effect away from a road. */
  async driveDistance(distanceM: number): Promise<void> {
    if (!this.leg) {
      return;
    }
    this.legOffsetM += distanceM;
    while (this.legOffsetM > getPathLengthM(this.leg.path)) {
      this.legOffsetM -= getPathLengthM(this.leg.path);
      this.leg = await this.chooseNextLeg(this.leg);
    }
    const {path} = this.leg;
    this.position = interpolatePath(
      path,
      this.legOffsetM / getPathLengthM(path),
    );
  }

  private async chooseNextLeg(leg: Leg): Promise<Leg> {
    const nextLeg = await findNextLeg(
      this.findSegments,
      leg,
      this.recentSegmentIds,
    );
    const hasTurnedBack = nextLeg.segment.id === leg.segment.id;
    this.recentSegmentIds = hasTurnedBack
      ? []
      : [...this.recentSegmentIds, leg.segment.id].slice(-RECENT_SEGMENT_COUNT);
    return nextLeg;
  }
}
