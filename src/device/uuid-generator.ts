export interface UuidGenerator {
  createUuid(): string
}
