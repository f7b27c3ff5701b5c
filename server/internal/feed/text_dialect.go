package feed

import "strings"

// maxColumnCount bounds the memory of a row that holds only delimiters. Later columns are ignored.
const maxColumnCount = 2000

// dialect splits delimited text into fields.
//
// encoding/csv cannot do this job: many feeds do not escape quotes, and it then
// either fails on `55" OLED`, or reads all rows after `"Best" kettle` as one
// field. Here a field is quoted only if it is well-formed under RFC 4180, and
// any other quote is an ordinary character.
type dialect struct {
	delimiter  string
	terminator string
}

// row is the result of splitting the start of a text.
type row struct {
	fields []string
	// length is the number of bytes before the row's terminator.
	length int
	// hasOpenQuote is true when a field starts with a quote that the text never closes.
	hasOpenQuote bool
}

// splitRow splits the first row of text, reusing the memory of fields.
func (d dialect) splitRow(text string, fields []string) row {
	result := row{fields: fields[:0], length: findEnd(text, d.terminator)}
	for start := 0; start <= result.length; {
		value, length, state := d.readQuotedField(text[start:])
		if state != quoteClosed {
			length = findEnd(text[start:result.length], d.delimiter)
			value = trimOuterQuotes(text[start : start+length])
		}
		end := start + length
		if end > result.length {
			result.length = end + findEnd(text[end:], d.terminator)
		}
		if len(result.fields) < maxColumnCount {
			result.fields = append(result.fields, value)
		}
		result.hasOpenQuote = result.hasOpenQuote || state == quoteOpen
		start = end + len(d.delimiter)
	}
	return result
}

// splitLine splits the first line of text, and lets no quoted field continue past it.
func (d dialect) splitLine(text string) row {
	return d.splitRow(text[:findEnd(text, d.terminator)], nil)
}

type quoteState int

const (
	quoteNone quoteState = iota
	quoteOpen
	quoteClosed
)

// readQuotedField returns the value and length of the field at the start of
// text, if the state is quoteClosed.
func (d dialect) readQuotedField(text string) (value string, length int, state quoteState) {
	content, isQuoted := strings.CutPrefix(strings.TrimLeft(text, " "), `"`)
	if !isQuoted {
		return "", 0, quoteNone
	}
	end := findClosingQuote(content)
	if end == len(content) {
		return "", 0, quoteOpen
	}
	rest := strings.TrimLeft(content[end+1:], " ")
	if d.terminator == "\n" {
		rest = strings.TrimLeft(rest, "\r")
	}
	if rest != "" && !strings.HasPrefix(rest, d.delimiter) && !strings.HasPrefix(rest, d.terminator) {
		return "", 0, quoteNone
	}
	return strings.ReplaceAll(content[:end], `""`, `"`), len(text) - len(rest), quoteClosed
}

// findClosingQuote returns the index of the first quote that is not doubled, or len(content).
func findClosingQuote(content string) int {
	index := findEnd(content, `"`)
	for strings.HasPrefix(content[index:], `""`) {
		index += 2 + findEnd(content[index+2:], `"`)
	}
	return index
}

// trimOuterQuotes unwraps a field that is quoted but not escaped, such as `"TV 55" OLED"`.
func trimOuterQuotes(value string) string {
	if len(value) > 2 && value[0] == '"' && value[len(value)-1] == '"' && strings.Count(value, `"`)%2 == 1 {
		return value[1 : len(value)-1]
	}
	return value
}

// findEnd returns the index of separator in text, or len(text).
func findEnd(text, separator string) int {
	if index := strings.Index(text, separator); index >= 0 {
		return index
	}
	return len(text)
}

// findTerminator returns "\r" if the first line ends as in classic Mac OS files, and else "\n".
func findTerminator(text string) string {
	rest := strings.TrimLeft(text[max(strings.IndexAny(text, "\r\n"), 0):], "\r")
	if rest != "" && rest[0] != '\n' {
		return "\r"
	}
	return "\n"
}
