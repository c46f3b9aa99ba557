/** Returns the scenario that the query parameter `parameterName` names, or undefined when it is absent. */
export function selectScenario<Scenario>(
  launchUrl: URL,
  parameterName: string,
  scenarios: Record<string, Scenario>,
): Scenario | undefined {
  const scenarioName = launchUrl.searchParams.get(parameterName);
  if (scenarioName === null) return undefined;

  const scenarioNames = Object.keys(scenarios);
  if (!scenarioNames.includes(scenarioName)) {
    throw new RangeError(
      `${parameterName} must be one of ${scenarioNames.join(', ')}, received "${scenarioName}"`,
    );
  }
  return scenarios[scenarioName];
}
