/** Returns a module that `jest.mock` replaced. Its functions accept partial native results. */
export function requireModuleMock<Module>(moduleName: string): Record<keyof Module, jest.Mock> {
  return jest.requireMock(moduleName)
}
