export const recovery = {
  failures: {
    damaged: {
      title: "Your data could not be read",
      message:
        "The database is damaged. Nothing has been deleted. To get back to work, start over and restore a backup; the old files stay on this phone.",
    },
    newer_version: {
      title: "Update Baufolio",
      message:
        "Your data was saved by a newer version of the app. Nothing has been deleted. Install the latest version over this one.",
    },
    migration_failed: {
      title: "The update could not finish",
      message:
        "Your data is unchanged, and nothing has been deleted. Free up space and try again. If that fails, install the next update.",
    },
    other: {
      title: "Baufolio could not start",
      message: "Nothing has been deleted. Free up space or restart the phone, then try again.",
    },
  },
  doNotUninstall: "Do not uninstall the app: that erases all its data.",
  saveFiles: "Save a copy of the files",
  startOver: "Start over",
  startOverTitle: "Start with an empty app?",
  startOverMessage:
    "The damaged database and all photos are set aside, not deleted. You find them under Settings, Storage. Next, choose “Import or restore” and pick your backup.",
  startOverConfirm: "Set aside and start over",
  setAside: {
    title: "Set aside",
    footer: "The database and photos from before you started over.",
    delete: "Delete these files",
    deleteTitle: "Delete the files that were set aside?",
    deleteMessage:
      "They may hold photos and records that are in no backup. Save a copy first. This cannot be undone.",
  },
  screenError: {
    title: "This screen could not be shown",
    message: "Nothing has been deleted. If it keeps happening, back up everything in Settings.",
    openSettings: "Go to Settings",
  },
}
