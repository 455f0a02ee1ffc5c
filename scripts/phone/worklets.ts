/**
 * On a phone a worklet runs on a second JavaScript runtime, with copies of what
 * it names. A browser has one runtime, so these mistakes do no harm there.
 */
import path from 'node:path';

import ts from 'typescript';

/** Babel makes a worklet of a function that is written as an argument of these. */
const MAKES_WORKLETS =
  /^(use(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue|FrameCallback)|with(Timing|Spring|Decay|Repeat)|scheduleOnUI)$/;

/** The libraries whose functions may be called from a worklet. */
const UI_LIBRARY =
  /^(react-native-(reanimated|worklets|gesture-handler)|@shopify\/react-native-skia)$/;

type Callable =
  ts.FunctionDeclaration | ts.FunctionExpression | ts.ArrowFunction;

function isCallable(node: ts.Node): node is Callable {
  return (
    ts.isFunctionDeclaration(node) ||
    ts.isFunctionExpression(node) ||
    ts.isArrowFunction(node)
  );
}

function isWorklet({ body, parent }: Callable): boolean {
  const first = body && ts.isBlock(body) ? body.statements[0] : undefined;
  return (
    /^['"]worklet['"]/.test(first?.getText() ?? '') ||
    (ts.isCallExpression(parent) &&
      MAKES_WORKLETS.test(parent.expression.getText()))
  );
}

function descendants(node: ts.Node): ts.Node[] {
  const found: ts.Node[] = [];
  const visit = (child: ts.Node): void => {
    if (ts.isTypeNode(child)) return;
    found.push(child);
    child.forEachChild(visit);
  };
  node.forEachChild(visit);
  return found;
}

const isWithin = (node: ts.Node, outer: ts.Node): boolean =>
  ts.findAncestor(node, (ancestor) => ancestor === outer) !== undefined;

/** The variable that a name reads, if it reads one. */
function variableOf(
  checker: ts.TypeChecker,
  name: ts.Identifier
): ts.Symbol | undefined {
  const { parent } = name;
  if (ts.isShorthandPropertyAssignment(parent)) {
    return checker.getShorthandAssignmentValueSymbol(parent);
  }
  const { name: label, propertyName } = parent as ts.BindingElement;
  if (name === label || name === propertyName) return undefined;
  return checker.getSymbolAtLocation(name);
}

function isSentBack(name: ts.Identifier): boolean {
  const { parent } = name;
  return (
    ts.isCallExpression(parent) &&
    parent.expression.getText() === 'scheduleOnRN' &&
    parent.arguments[0] === name
  );
}

/** Babel turns a worklet into a constant, which copies what it names there and then. */
function isDeclaredTooLate(declared: ts.Node, worklet: Callable): boolean {
  const scopeOf = (node: ts.Node): ts.Node =>
    ts.findAncestor(node.parent, isCallable) ?? node.getSourceFile();
  const isHoisted = ts.isFunctionDeclaration(declared) && !isWorklet(declared);
  return (
    !isHoisted &&
    declared.pos > worklet.pos &&
    scopeOf(declared) === scopeOf(worklet)
  );
}

/** The whole of an object is copied, even for one of its fields. */
function holdsFunctions(checker: ts.TypeChecker, name: ts.Node): boolean {
  const type = checker.getTypeAtLocation(name).getNonNullableType();
  return type.getProperties().some((field) => {
    const file = field.valueDeclaration?.getSourceFile();
    const value = checker.getTypeOfSymbol(field).getNonNullableType();
    return (
      file?.isDeclarationFile === false && value.getCallSignatures().length > 0
    );
  });
}

function faultOf(
  checker: ts.TypeChecker,
  name: ts.Identifier,
  worklet: Callable
): string | undefined {
  const variable = variableOf(checker, name);
  const declared = variable?.declarations?.[0];
  if (!variable || !declared || isWithin(declared, worklet)) return;
  if (declared.getSourceFile().isDeclarationFile) return;
  if (isDeclaredTooLate(declared, worklet)) return 'is declared after it';
  if (isSentBack(name)) return;

  const imported = ts.findAncestor(declared, ts.isImportDeclaration);
  const origin = (imported ? checker.getAliasedSymbol(variable) : variable)
    .valueDeclaration;
  if (!origin) {
    const library = imported?.moduleSpecifier.getText().slice(1, -1) ?? '';
    return UI_LIBRARY.test(library) ? undefined : `comes from ${library}`;
  }
  const value =
    (ts.isVariableDeclaration(origin) && origin.initializer) || origin;
  if (
    ts.isClassDeclaration(value) ||
    (isCallable(value) && !isWorklet(value))
  ) {
    return 'is no worklet';
  }
  if (holdsFunctions(checker, name)) return 'holds functions';
}

export function checkWorklets(clientDir: string): string[] {
  const files = ts.sys.readDirectory(
    path.dirname(clientDir),
    ['.ts', '.tsx'],
    ['**/__tests__', '**/testing', '**/*.web.*'],
    ['client/src', 'logic/src', 'shared/src']
  );
  const program = ts.createProgram(files, {
    // The libraries' types would take far longer to read.
    noResolve: true,
    types: [],
    strict: true,
    jsx: ts.JsxEmit.Preserve,
    module: ts.ModuleKind.ESNext,
    moduleResolution: ts.ModuleResolutionKind.Bundler
  });
  const checker = program.getTypeChecker();
  return program
    .getSourceFiles()
    .flatMap((file) => descendants(file).filter(isCallable).filter(isWorklet))
    .flatMap((worklet) =>
      descendants(worklet)
        .filter(ts.isIdentifier)
        .flatMap((name) => {
          const fault = faultOf(checker, name, worklet);
          if (fault === undefined) return [];
          const file = name.getSourceFile();
          const { line } = file.getLineAndCharacterOfPosition(name.getStart());
          const place = `${path.relative('', file.fileName)}:${line + 1}`;
          return `${place}: a worklet names ${name.text}, which ${fault}`;
        })
    );
}
