import { createStore } from 'zustand/vanilla';

import type { Coordinates } from '@/domain/geo';
import type { LocationFix } from '@/domain/sampling';
import type { Clock } from '@/platform/clock';
import {
  canReadLocation,
  type FixHandler,
  type LocationAccess,
  type LocationService,
} from '@/platform/location';

import demo from '../demo.json';
import type { FakeAppLifecycle } from './fake-app-lifecycle';

const PRECISE_ACCURACY_M = 8;
const APPROXIMATE_ACCURACY_M = 2000;

type Waypoint = Pick<LocationFix, 'lat' | 'lon' | 'at'>;

interface LocationState {
  access: LocationAccess;
  /** The access that results when the user has answered both permission prompts. */
  promptAnswer: LocationAccess;
  /** `null` when there is no GPS signal. */
  position: Coordinates | null;
  isTracking: boolean;
}

export class FakeLocationService implements LocationService {
  readonly store = createStore<LocationState>(() => ({
    access: 'granted',
    promptAnswer: 'granted',
    position: { lat: demo.depot.lat, lon: demo.depot.lon },
    isTracking: false,
  }));
  private fixHandler: FixHandler | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly lifecycle: FakeAppLifecycle,
  ) {}

  getAccess = async (): Promise<LocationAccess> => this.store.getState().access;

  requestForegroundAccess = (): Promise<LocationAccess> => {
    const { access, promptAnswer } = this.store.getState();
    if (access === 'undetermined') {
      this.store.setState({ access: promptAnswer === 'granted' ? 'foregroundOnly' : promptAnswer });
    }
    return this.getAccess();
  };

  requestBackgroundAccess = (): Promise<LocationAccess> => {
    const { access, promptAnswer } = this.store.getState();
    if (access === 'foregroundOnly') this.store.setState({ access: promptAnswer });
    return this.getAccess();
  };

  /** Acts as a user who allows location in the settings and returns to the app. */
  openSettings = async (): Promise<void> => {
    this.setAccess('granted');
    this.lifecycle.reopenApp();
  };

  getCurrentFix = async (): Promise<LocationFix | null> => {
    const { position } = this.store.getState();
    return position && this.buildFix({ ...position, at: this.clock.now() });
  };

  setFixHandler = (handler: FixHandler): void => {
    this.fixHandler = handler;
  };

  startTracking = async (): Promise<void> => {
    this.store.setState(({ access }) => ({ isTracking: canReadLocation(access) }));
  };

  stopTracking = async (): Promise<void> => this.store.setState({ isTracking: false });

  isTracking = (): boolean => this.store.getState().isTracking;

  setAccess = (
    access: LocationAccess,
    promptAnswer: LocationAccess = access === 'undetermined' ? 'granted' : access,
  ): void => this.store.setState({ access, promptAnswer });

  /** Delivers a fix at `position` if tracking runs. */
  setPosition = async (position: Coordinates | null): Promise<void> => {
    this.store.setState({ position });
    await this.deliverCurrentFix();
  };

  deliverCurrentFix = async (): Promise<void> => {
    const fix = await this.getCurrentFix();
    if (fix !== null && this.isTracking()) await this.deliverFixes([fix]);
  };

  /** Moves to the last of `waypoints`, and delivers a fix for each in one batch if tracking runs. */
  passWaypoints = async (waypoints: Waypoint[]): Promise<void> => {
    this.store.setState({ position: waypoints.at(-1) ?? null });
    const fixes = waypoints.flatMap((waypoint) => this.buildFix(waypoint) ?? []);
    if (this.isTracking()) await this.deliverFixes(fixes);
  };

  /** Calls the handler as the background task does, even if tracking was stopped. */
  deliverFixes = async (fixes: LocationFix[]): Promise<void> => {
    await this.fixHandler?.(fixes);
  };

  private buildFix({ lat, lon, at }: Waypoint): LocationFix | null {
    const { access } = this.store.getState();
    if (!canReadLocation(access)) return null;
    const accuracyM = access === 'approximate' ? APPROXIMATE_ACCURACY_M : PRECISE_ACCURACY_M;
    return { lat, lon, at, accuracyM, speedKmh: null };
  }
}
