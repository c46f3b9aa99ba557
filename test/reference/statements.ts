import {
  buildCall,
  buildEquation,
  buildFraction,
  buildNegation,
  buildRelation,
  buildSum,
} from '@/math/expression/builders';
import { buildValueChain } from '@/math/expression/display-number';
import { formatPlainText } from '@/math/expression/format-plain-text';
import { SYMBOLS } from '@/math/expression/symbols';
import { F_OF_X } from '@/math/functions/function-expression';

import { evaluateExpression, isRelationTrue } from './evaluate-expression';

// A statement is a printed relation together with the variable values at which it must be true.

function bindX(oracle, scope, x) {
  return { ...scope, x, θ: oracle.getAngle(x) };
}

/** Returns a scope with an arbitrary k and an x that is no notable point, for testing identities. */
export function createGenericScope(oracle) {
  const { h, T } = oracle.variables;
  return bindX(oracle, { ...oracle.variables, f: oracle.getValue, k: 3 }, h.plus(T.times(0.3183)));
}

/** Solving for x may renumber a family, so each relation gets the integer k that fits it best. */
function bindNearestK({ first, rest }, scope) {
  const [start, next] = [0, 1].map((k) => evaluateExpression(rest[0].operand, { ...scope, k }));
  return { ...scope, k: evaluateExpression(first, scope).minus(start).div(next.minus(start)).round() };
}

/** A family step holds at a member of its result. The domain step excludes exactly those members. */
function listFamilyStatements(oracle, { rule, lines }, scope) {
  const family = lines.findLast((line) => line.first.name === 'x');
  const memberScope = bindX(oracle, scope, evaluateExpression(family.rest[0].operand, scope));
  return [rule, ...lines].map((line) => ({
    relation: line.rest[0].operator === '≠' ? buildEquation(line.first, line.rest[0].operand) : line,
    scope: bindNearestK(line, memberScope),
  }));
}

/** Each family has a group of lines: inequalities in k, then the values of k, then the values of x. */
function listSelectionStatements(lines, scope) {
  if (lines.length === 0) return [];
  const inequalityCount = lines.findIndex((line) => line.first.name === 'k');
  const inequalities = lines.slice(0, inequalityCount);
  const [indices, positions, ...laterLines] = lines.slice(inequalityCount);
  const familyTerm = inequalities[0].rest[0].operand;
  const statements = indices.rest[0].operand.items.flatMap((k, index) => {
    const position = buildEquation(familyTerm, positions.rest[0].operand.items[index]);
    return [...inequalities, position].map((relation) => ({
      relation,
      scope: { ...scope, k: evaluateExpression(k, scope) },
    }));
  });
  return [...statements, ...listSelectionStatements(laterLines, scope)];
}

function buildSideDifference({ first, rest }) {
  return buildSum(first, buildNegation(rest[0].operand));
}

/** f(x) = 0 may have no solution, so the difference of each equation's sides is compared with f or f/a. */
function listIsolationRelations({ rule, lines }) {
  return [
    ...lines.slice(0, -1).map((line) => buildEquation(buildSideDifference(line), F_OF_X)),
    ...[rule, lines.at(-1)].map((line) =>
      buildEquation(buildSideDifference(line), buildFraction(F_OF_X, SYMBOLS.a)),
    ),
  ];
}

function listUnconditionalRelations(step) {
  const { ruleId, rule, lines } = step;
  if (ruleId === 'isolateFunction') return listIsolationRelations(step);
  if (!rule) return lines;
  // A rule that is not a relation is the general form of the first line's left side.
  return [rule.kind === 'relation' ? rule : buildEquation(rule, lines[0].first), ...lines];
}

/** Matches the steps whose rule holds at the entered x only. */
const POINT_RULE_PATTERN = /^(findAngle|useReferenceAngle|multiplyBy)/;
const FAMILY_RULE_PATTERN = /^find(RestrictedDomain|Poles|\w*Zeros|\w*Maxima|\w*Minima)$/;

export function listStepStatements(oracle, { steps }) {
  const genericScope = createGenericScope(oracle);
  const pointScope = bindX(oracle, genericScope, oracle.variables.x);
  const definitions = {};

  return steps.flatMap((step) => {
    const definition = step.lines.find((line) => ['φ', 'α'].includes(line.first.name));
    if (definition) definitions[definition.first.name] = evaluateExpression(definition.rest[0].operand, {});
    const scope = { ...(POINT_RULE_PATTERN.test(step.ruleId) ? pointScope : genericScope), ...definitions };
    if (FAMILY_RULE_PATTERN.test(step.ruleId)) return listFamilyStatements(oracle, step, scope);
    if (step.ruleId.startsWith('select')) return listSelectionStatements(step.lines, scope);
    return listUnconditionalRelations(step).map((relation) => ({ relation, scope }));
  });
}

export function listProofStatements(oracle, { proofs }) {
  return proofs.map(({ left, lines }) => ({
    relation: buildEquation(left, ...lines.map(({ expression }) => expression)),
    scope: createGenericScope(oracle),
  }));
}

function listPointStatements(oracle, points) {
  return points
    .flatMap(({ x, y }) => [
      buildValueChain(x.exact, x),
      ...(y ? [buildValueChain(buildCall('f', x.exact), y)] : []),
    ])
    .map((relation) => ({ relation, scope: createGenericScope(oracle) }));
}

export function listKeyPointStatements(oracle, { keyPoints }) {
  return listPointStatements(oracle, keyPoints);
}

export function listResultStatements(oracle, { result }) {
  return listPointStatements(oracle, result.points ?? [{ x: result.displayX, y: result.evaluation.value }]);
}

export function listQuantityStatements(oracle, { equation, usedValues, quantities }) {
  const { period, range, maximum, minimum, zeros } = quantities;
  const scope = createGenericScope(oracle);

  function listMemberStatements({ exact, decimal }, relation) {
    const memberScope = bindX(oracle, scope, evaluateExpression(exact.rest[0].operand, scope));
    const relations = [relation, decimal ?? exact, buildRelation(F_OF_X, '∈', range.exact)];
    return relations.map((memberRelation) => ({ relation: memberRelation, scope: memberScope }));
  }

  return [
    ...usedValues.map((usedValue) => ({ relation: usedValue.equation, scope: oracle.variables })),
    { relation: equation, scope },
    { relation: buildValueChain(SYMBOLS.period, period), scope },
    { relation: buildRelation(F_OF_X, '∈', range.exact), scope },
    ...(zeros.families ?? []).flatMap((family) =>
      listMemberStatements(family, buildEquation(F_OF_X, SYMBOLS.zero)),
    ),
    ...[maximum, minimum]
      .filter(Boolean)
      .flatMap(({ family, value }) => listMemberStatements(family, buildValueChain(F_OF_X, value))),
  ];
}

/** Returns the text of each statement that is false. */
export function findFalseStatements(statements) {
  return statements
    .filter(({ relation, scope }) => !isRelationTrue(relation, scope))
    .map(({ relation }) => formatPlainText(relation));
}
