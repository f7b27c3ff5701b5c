package feed

import (
	"bufio"
	"regexp"
)

// controlReferencePattern matches what follows the "&" of a reference to a control character.
var controlReferencePattern = regexp.MustCompile(`^#(?:x0*(?:[0-8bcefBCEF]|1[[:xdigit:]])|0*(?:[0-8]|1[124-9]|2\d|3[01]));`)

const maxReferenceBytes = 12

// xmlInput feeds encoding/xml, which fails on control characters and buffers a token of any size.
type xmlInput struct {
	input *bufio.Reader
	// recordBytes counts the bytes read since the end of the previous item.
	recordBytes int
}

// ReadByte returns the next byte that is not part of a control character.
func (x *xmlInput) ReadByte() (byte, error) {
	for {
		character, err := x.input.ReadByte()
		if err != nil {
			return 0, err
		}
		x.recordBytes++
		if x.recordBytes > maxRecordBytes {
			return 0, ErrRecordTooLarge
		}
		isControl := character < ' ' && character != '\t' && character != '\n' && character != '\r'
		if !isControl && (character != '&' || !x.skipControlReference()) {
			return character, nil
		}
	}
}

// Read returns one byte at a time. Only the decoder of a declared encoding calls it.
func (x *xmlInput) Read(buffer []byte) (int, error) {
	character, err := x.ReadByte()
	if err != nil {
		return 0, err
	}
	buffer[0] = character
	return 1, nil
}

func (x *xmlInput) skipControlReference() bool {
	// The next ReadByte reports a read error, and Discard cannot fail on peeked bytes.
	ahead, _ := x.input.Peek(maxReferenceBytes)
	length, _ := x.input.Discard(len(controlReferencePattern.Find(ahead)))
	return length > 0
}
