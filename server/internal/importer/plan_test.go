package importer

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"regexp"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/catalog/catalogtest"
)

var explainablePattern = regexp.MustCompile(`^\s*(INSERT|UPDATE \w+ \w+ SET|DELETE|WITH points|CREATE TEMPORARY TABLE \w+ ON COMMIT)`)

// planNode is a node of the output of EXPLAIN. Its counts are averages per loop.
type planNode struct {
	LoopCount         float64    `json:"Actual Loops"`
	RowCount          float64    `json:"Actual Rows"`
	FilteredCount     float64    `json:"Rows Removed by Filter"`
	JoinFilteredCount float64    `json:"Rows Removed by Join Filter"`
	Children          []planNode `json:"Plans"`
}

func (n planNode) countVisitedRows() float64 {
	count := n.LoopCount * (n.RowCount + n.FilteredCount + n.JoinFilteredCount)
	for _, child := range n.Children {
		count += child.countVisitedRows()
	}
	return count
}

// rowCountingTx runs the statements that join tables under EXPLAIN ANALYZE, and sums the rows that they visit.
type rowCountingTx struct {
	pgx.Tx
	visitedRowCount float64
}

func (r *rowCountingTx) Exec(ctx context.Context, statement string, arguments ...any) (pgconn.CommandTag, error) {
	if !explainablePattern.MatchString(statement) {
		return r.Tx.Exec(ctx, statement, arguments...)
	}
	var results []struct{ Plan planNode }
	if err := r.QueryRow(ctx, "EXPLAIN (ANALYZE, FORMAT JSON) "+statement, arguments...).Scan(&results); err != nil {
		return pgconn.CommandTag{}, err
	}
	r.visitedRowCount += results[0].Plan.countVisitedRows()
	return pgconn.CommandTag{}, nil
}

func writeGeneratedFeed(t *testing.T, rowCount int) string {
	t.Helper()
	var content strings.Builder
	content.WriteString("id,title,link,price\n")
	for id := range rowCount {
		fmt.Fprintf(&content, "%d,Kettle,https://shop.example/%d,20.00\n", id, id)
	}
	path := filepath.Join(t.TempDir(), "feed.csv")
	require.NoError(t, os.WriteFile(path, []byte(content.String()), 0o600))
	return path
}

func TestImportOfAStoreMissingFromTheStatisticsIsNotQuadratic(t *testing.T) {
	t.Parallel()
	c := catalogtest.New(t)
	options := Options{Source: writeGeneratedFeed(t, 2000)}
	_, err := ImportFeed(t.Context(), c.Pool, c.Config.Stores[0], options)
	require.NoError(t, err)
	c.Execute(`ANALYZE`)
	tx, err := c.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer tx.Rollback(t.Context())
	counter := &rowCountingTx{Tx: tx}
	newStoreImport := &transaction{tx: counter, store: c.Config.Stores[1], options: options}

	require.NoError(t, newStoreImport.runSteps(t.Context()))

	// One quadratic join of 2,000 rows visits 4,000,000.
	assert.Less(t, counter.visitedRowCount, 400_000.0)
}
