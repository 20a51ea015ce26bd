import { type ReactElement, useSyncExternalStore } from "react"

import { simulateBackground } from "./adapters/browser-lifecycle"
import { pressNotification } from "./adapters/browser-notification-scheduler"
import { restartWithDataAction } from "./data-actions"
import {
  type DeviceState,
  getDeviceState,
  subscribeToDeviceState,
  updateDeviceState,
} from "./device-state"

const BACKGROUND_DURATION_MS = 60_000

function useDeviceState(): DeviceState {
  return useSyncExternalStore(subscribeToDeviceState, getDeviceState)
}

interface StateCheckboxProps {
  label: string
  field: Extract<keyof DeviceState, `${"is" | "are"}${string}`>
}

function StateCheckbox({ label, field }: StateCheckboxProps): ReactElement {
  const state = useDeviceState()
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={state[field]}
        onChange={(event) => updateDeviceState({ [field]: event.target.checked })}
      />
    </label>
  )
}

type SelectField = "enrollmentLevel" | "authenticationMode"

interface StateSelectProps<Field extends SelectField> {
  label: string
  field: Field
  optionLabels: Record<DeviceState[Field], string>
}

function StateSelect<Field extends SelectField>({
  label,
  field,
  optionLabels,
}: StateSelectProps<Field>): ReactElement {
  const state = useDeviceState()
  return (
    <label>
      {label}
      <select
        value={state[field]}
        onChange={(event) => updateDeviceState({ [field]: event.target.value })}
      >
        {Object.entries<string>(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  )
}

function ReminderList(): ReactElement {
  const { scheduledNotifications } = useDeviceState()
  if (scheduledNotifications.length === 0) return <p>None scheduled.</p>
  return (
    <div role="group" aria-label="Scheduled reminders">
      <p>Press one to open it as a notification.</p>
      {scheduledNotifications.map(({ id, title, body, triggerAt }) => (
        <button key={id} onClick={() => pressNotification(id)}>
          {title}
          <small>{body}</small>
          <small>{new Date(triggerAt).toLocaleString()}</small>
        </button>
      ))}
    </div>
  )
}

export function DeviceControls(): ReactElement {
  return (
    <>
      <h2>Device controls</h2>
      <p>These simulate the phone and are not part of the app.</p>
      <button className="close-button" onClick={() => location.replace("#")}>
        Return to the app
      </button>

      <h3>Data</h3>
      <button onClick={() => restartWithDataAction("sample")}>Load sample project</button>
      <button onClick={() => restartWithDataAction("large")}>Load large data set</button>
      <button onClick={() => restartWithDataAction("reset")}>Reset</button>

      <h3>Permissions and storage</h3>
      <StateCheckbox label="Deny camera" field="isCameraDenied" />
      <StateCheckbox label="Deny photo library" field="isPhotoLibraryDenied" />
      <StateCheckbox label="Deny contacts" field="areContactsDenied" />
      <StateCheckbox label="Deny notifications" field="areNotificationsDenied" />
      <StateCheckbox label="Fill the storage" field="isStorageFull" />

      <h3>Lock</h3>
      <StateSelect
        label="Enrolled"
        field="enrollmentLevel"
        optionLabels={{ biometric: "Biometrics", passcode: "Passcode only", none: "Nothing" }}
      />
      <StateSelect
        label="Authentication"
        field="authenticationMode"
        optionLabels={{ prompt: "Show prompt", failed: "Always fail", cancelled: "Always cancel" }}
      />
      <button onClick={() => simulateBackground(BACKGROUND_DURATION_MS)}>
        Simulate 60 s in the background
      </button>

      <h3>Scheduled reminders</h3>
      <ReminderList />
    </>
  )
}
