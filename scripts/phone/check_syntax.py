"""Parses the native files given as arguments. This finds syntax errors, not type errors."""

import json
import plistlib
import sys
from functools import partial
from pathlib import Path
from xml.etree import ElementTree
from xml.parsers.expat import ExpatError

import tree_sitter_groovy
import tree_sitter_kotlin
import tree_sitter_ruby
import tree_sitter_swift
from tree_sitter import Language, Node, Parser


def find_first_error(node: Node) -> Node:
    child = next((child for child in node.children if child.has_error), None)
    return node if child is None else find_first_error(child)


def parse_source(language: Language, content: bytes) -> None:
    root = Parser(language).parse(content).root_node
    if root.has_error:
        raise SyntaxError(
            f"syntax error near line {find_first_error(root).start_point.row + 1}"
        )


PARSERS_BY_PATTERN = {
    "*.entitlements": plistlib.loads,
    # This grammar lacks the `?:` operator, and needs a semicolon after `throw`.
    "*.gradle": partial(parse_source, Language(tree_sitter_groovy.language())),
    "*.json": json.loads,
    "*.kt": partial(parse_source, Language(tree_sitter_kotlin.language())),
    "*.plist": plistlib.loads,
    "*.swift": partial(parse_source, Language(tree_sitter_swift.language())),
    "*.xcprivacy": plistlib.loads,
    "*.xcscheme": ElementTree.fromstring,
    "*.xml": ElementTree.fromstring,
    "Podfile": partial(parse_source, Language(tree_sitter_ruby.language())),
}

parsers_by_path = {
    path: parse_content
    for path in map(Path, sys.argv[1:])
    for pattern, parse_content in PARSERS_BY_PATTERN.items()
    if path.match(pattern)
}
for path, parse_content in parsers_by_path.items():
    try:
        parse_content(path.read_bytes())
    except (ExpatError, SyntaxError, ValueError) as error:
        sys.exit(f"{path}: {error}")
print(f"Parsed {len(parsers_by_path)} native files")
