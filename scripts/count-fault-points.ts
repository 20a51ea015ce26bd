import { runWithFault } from "@test/reliability/fault-injection"
import { FAULT_SCENARIOS, prepareScenario } from "@test/reliability/fault-scenarios"

/** Prints the table rows of docs/reliability.md. */
async function main(): Promise<void> {
  for (const scenario of FAULT_SCENARIOS) {
    const { createDevice, runOperation } = await prepareScenario(scenario)
    const { steps } = await runWithFault(await createDevice(), runOperation, null)
    console.log(`| ${scenario.name} | ${steps.length} |`)
  }
}

void main()
