import type { EnrollmentLevel } from "@/device/authenticator"
import type { LocalNotification } from "@/device/notification-scheduler"

/** The part of a phone's state that the device controls edit. It survives a reload. */
export interface DeviceState {
  isCameraDenied: boolean
  isPhotoLibraryDenied: boolean
  areContactsDenied: boolean
  areNotificationsDenied: boolean
  isStorageFull: boolean
  enrollmentLevel: EnrollmentLevel
  /** "prompt" shows a dialog; any other value is returned without one. */
  authenticationMode: "prompt" | "failed" | "cancelled"
  scheduledNotifications: LocalNotification[]
}

const STORAGE_KEY = "device-state"

const DEFAULT_STATE: DeviceState = {
  isCameraDenied: false,
  isPhotoLibraryDenied: false,
  areContactsDenied: false,
  areNotificationsDenied: false,
  isStorageFull: false,
  enrollmentLevel: "biometric",
  authenticationMode: "prompt",
  scheduledNotifications: [],
}

const listeners = new Set<() => void>()

let state: DeviceState = {
  ...DEFAULT_STATE,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}"),
}

export function getDeviceState(): DeviceState {
  return state
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  state = { ...state, ...changes }
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state))
  for (const listener of listeners) listener()
}

export function resetDeviceState(): void {
  updateDeviceState(DEFAULT_STATE)
}

export function subscribeToDeviceState(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}
