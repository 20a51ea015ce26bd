import { createHash } from "node:crypto"

import type { UuidGenerator } from "@/device/uuid-generator"

/** Generates reproducible version 4 UUIDs whose sort order is unrelated to their creation order. */
export class SeededUuidGenerator implements UuidGenerator {
  private readonly seed: number
  private uuidCount = 0

  constructor(seed = 1) {
    this.seed = seed
  }

  createUuid(): string {
    this.uuidCount += 1
    const digest = createHash("md5").update(`${this.seed}:${this.uuidCount}`).digest("hex")
    return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, "$1-$2-4$3-8$4-$5")
  }
}
